<!--
    Since Android 12, allowBackup="false" does not stop a device-to-device transfer.
    The session's encryption key never leaves this device, so a copy would be unreadable.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
