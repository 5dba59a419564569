import { Linking } from 'react-native';
import { useApp } from './app-context';

/** Returns a function that opens a web page outside the app, and says so if it cannot. */
export function useOpenPage(): (url: string) => void {
  const { notices } = useApp();
  return (url) =>
    void Linking.openURL(url).catch(() =>
      notices.post({ tone: 'error', text: "That page couldn't be opened" }),
    );
}
