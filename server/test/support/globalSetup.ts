export { buildServer as setup } from '@kikir/dev/serverProcess';
