import { PAGE_PATHS } from '@kikir/common';
import { Linking } from 'react-native';
import { useLanguage } from './language';
import { useAppServices } from './services';
import { useShowError } from './toasts';

/** Returns a function that opens a URL outside the app. */
export function useOpenUrl(): (url: string) => void {
  const showError = useShowError();
  return url => {
    Linking.openURL(url).catch(showError);
  };
}

/** Returns a function that opens one of the server's pages in the current language. */
export function useOpenPage(): (page: keyof typeof PAGE_PATHS) => void {
  const { serverUrl } = useAppServices();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return page =>
    openUrl(`${serverUrl}${PAGE_PATHS[page]}?language=${language}`);
}
