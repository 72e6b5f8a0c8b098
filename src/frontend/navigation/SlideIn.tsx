import type { ReactElement } from 'react';

/** The native stack slides a screen in by itself. */
export const slideIn = ({ children }: { children: ReactElement }): ReactElement => children;
