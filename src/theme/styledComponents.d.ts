import type { Theme } from './themes';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  export interface DefaultTheme extends Theme {}
}
