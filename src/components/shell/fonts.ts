import serif from '@expo-google-fonts/cormorant-garamond/700Bold/CormorantGaramond_700Bold.ttf';
import { FontDisplay } from 'expo-font';

import { SERIF } from '@/theme/tokens';

export const fonts = { [SERIF]: { uri: serif, display: FontDisplay.SWAP } };
