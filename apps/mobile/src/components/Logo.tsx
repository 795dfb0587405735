import type { ReactNode } from 'react';
import { Image } from 'react-native';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles assets through `require`
const MARK = require('../../assets/splash.png') as number;

/** A percent sign whose stroke points up. */
export function Logo(): ReactNode {
  return <Image aria-hidden source={MARK} style={{ width: 64, height: 64 }} />;
}
