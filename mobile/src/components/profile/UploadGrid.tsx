import type { Upload } from '@kikir/common';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUploads } from '../../hooks/uploads';
import { loadNextPage } from '../../services/cache/loadNextPage';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { MemeImage } from '../meme/MemeImage';
import { AppText, Button, Icon, QueryFallback, Touchable } from '../ui';
import { UploadSheet } from './UploadSheet';
import { UploadTags } from './UploadTags';

const CELL_PADDING = 5;
/** Fits the longest status tag at the default text size. */
const MIN_CELL_WIDTH = 110;

function useCellWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (SPACING.gutter - CELL_PADDING);
  const columnCount = Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale));
  return Math.floor(gridWidth / Math.max(1, columnCount));
}

export function UploadGrid(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useUploads();
  const cellWidth = useCellWidth();
  const [openedUpload, setOpenedUpload] = useState<Upload>();
  return (
    <>
      <AppText role="heading" variant="name">
        {t('profile.uploads')}
      </AppText>
      <View style={styles.grid}>
        <View style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            onPress={() => navigation.navigate('Upload')}
            style={[styles.tile, styles.addTile]}
          >
            <Icon icon={Plus} color="quietInk" />
            <AppText variant="secondaryBold" color="quietInk">
              {t('upload.title')}
            </AppText>
          </Touchable>
        </View>
        {query.data?.map(upload => (
          <View key={upload.id} style={[styles.cell, { width: cellWidth }]}>
            <Touchable
              onPress={() => setOpenedUpload(upload)}
              style={[styles.tile, styles.uploadTile]}
            >
              <MemeImage meme={upload} style={StyleSheet.absoluteFill} />
              <UploadTags upload={upload} style={styles.tags} />
            </Touchable>
          </View>
        ))}
      </View>
      {!query.data && <QueryFallback query={query} />}
      {query.hasNextPage && (
        <Button
          label={t('profile.showMore')}
          variant="tinted"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={() => void loadNextPage(query)}
        />
      )}
      {openedUpload && (
        <UploadSheet
          upload={openedUpload}
          onClose={() => setOpenedUpload(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: { aspectRatio: 1, borderRadius: RADII.control, overflow: 'hidden' },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tinyGap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.quietInk,
  },
  uploadTile: { justifyContent: 'flex-end', backgroundColor: colors.sunken },
  tags: { margin: 6 },
}));
