import type { ReactElement } from 'react';
import { HomeTab } from '../../components/home/HomeTab';
import { InViewProvider } from '../../context/in-view';

export default function Home(): ReactElement {
  return (
    <InViewProvider>
      <HomeTab />
    </InViewProvider>
  );
}
