import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { SectionBar } from '../../components/shared/SectionBar';
import { useFetchAhead } from '../../hooks/useFetchAhead';
import { useWide } from '../../hooks/useWide';

export default function Sections(): ReactElement {
  const wide = useWide();
  useFetchAhead();
  return (
    // With any other back behaviour, the browser's Back button leaves the app.
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={() => !wide && <SectionBar />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
