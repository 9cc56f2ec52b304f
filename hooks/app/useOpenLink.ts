import { useServices, useStores } from '@/context/AppContext';
import { useToast } from './useToast';

/** Opens a web page in the in-app browser, or says why it cannot. */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices();
  const { feed } = useStores();
  const toast = useToast();

  return (url) => {
    if (!feed.getState().hasNetwork) return toast('Link needs a connection.');
    links.openPage(url).catch(() => toast('This link could not be opened.'));
  };
}
