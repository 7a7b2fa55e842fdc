import { BackHandler } from 'react-native';

/** Takes over Android's Back until the returned function is called. The latest listener wins. */
export function interceptBackKey(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
