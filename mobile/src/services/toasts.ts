import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  /** A toast replaces the visible one with the same key. */
  key: string;
  title: string;
  detail?: string;
  emoji?: string;
  imageUrl?: string;
  /** A press on the toast or on an action also dismisses it. */
  onPress?: () => void;
  actions?: ToastAction[];
  /** Runs when the toast expires, is pressed or is swiped away, not when it is replaced. */
  onDismiss?: () => void;
}

export interface Toasts {
  store: StoreApi<{ visibleToasts: readonly Toast[] }>;
  /** `key` defaults to the title. */
  show(toast: Omit<Toast, 'key'> & { key?: string }): void;
  dismiss(toast: Toast): void;
  clear(): void;
}

export function createToasts(): Toasts {
  const store: Toasts['store'] = createStore<{
    visibleToasts: readonly Toast[];
  }>(() => ({ visibleToasts: [] }));

  function getOtherToasts(key: string): Toast[] {
    return store.getState().visibleToasts.filter(toast => toast.key !== key);
  }

  return {
    store,
    show(content) {
      const key = content.key ?? content.title;
      store.setState({
        visibleToasts: [{ ...content, key }, ...getOtherToasts(key)],
      });
    },
    dismiss(toast) {
      store.setState({ visibleToasts: getOtherToasts(toast.key) });
      toast.onDismiss?.();
    },
    clear: () => store.setState({ visibleToasts: [] }),
  };
}
