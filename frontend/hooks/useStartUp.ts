import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { startUp } from '../services/startup';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** True once the first screen can be drawn. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const starting = startUp().finally(() => setStarted(true));
    return () => void starting.then((stop) => stop());
  }, []);
  return started && (fontsLoaded || fontFailure !== null);
}
