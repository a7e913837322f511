import { createContext, type PropsWithChildren, use, useState } from 'react';

const FooterHeightContext = createContext<[number, (height: number) => void]>([0, () => undefined]);

export function FooterHeightProvider({ children }: PropsWithChildren) {
  const footerHeightState = useState(0);
  return <FooterHeightContext value={footerHeightState}>{children}</FooterHeightContext>;
}

/** The height of the focused screen's footer, or 0 if it has none. */
export function useFooterHeight() {
  const [footerHeight, setFooterHeight] = use(FooterHeightContext);
  return { footerHeight, setFooterHeight };
}
