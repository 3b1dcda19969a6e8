import { Linking, Share } from 'react-native';
import type { LinkService } from '../services/links';
import { logError } from '../utils/logError';

export const linkService: LinkService = {
  subscribe(listener) {
    // Read for each subscriber: Android sends no event when it creates an activity in a running process.
    Linking.getInitialURL().then(
      url => url && listener(url),
      error => logError('Failed to read the initial URL', error),
    );
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  openUrl: url => Linking.openURL(url),
};
