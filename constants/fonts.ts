import Feather from '@expo/vector-icons/Feather';
import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_600SemiBold } from '@expo-google-fonts/anuphan/600SemiBold';
import { Anuphan_700Bold } from '@expo-google-fonts/anuphan/700Bold';

export const FONT_ASSETS = { Anuphan_400Regular, Anuphan_600SemiBold, Anuphan_700Bold, ...Feather.font };

export const FONT_FAMILIES = {
  regular: 'Anuphan_400Regular',
  semibold: 'Anuphan_600SemiBold',
  bold: 'Anuphan_700Bold',
};
