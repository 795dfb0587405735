import { useEffect, useRef, type ReactNode } from 'react';

export interface LinkFrameProps {
  url: string;
  title: string;
  onMessage: (data: unknown) => void;
  /** The page could not be loaded. A browser does not tell. */
  onFailure: () => void;
}

export function LinkFrame({ url, title, onMessage }: LinkFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    function listen(event: MessageEvent): void {
      if (event.source === frame.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);
  return <iframe ref={frame} src={url} title={title} style={{ flex: 1, width: '100%', border: 0 }} />;
}
