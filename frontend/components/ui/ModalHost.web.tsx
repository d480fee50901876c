import type { ReactNode } from 'react';

/** In a browser each layer is an element of its own, and needs no host. */
export const ModalHost = ({ children }: { children: ReactNode }): ReactNode => children;
