import { useTheme } from 'react-native-paper';
import { PALETTES } from './palettes';

export const useColors = () => (useTheme().dark ? PALETTES.dark : PALETTES.light);
