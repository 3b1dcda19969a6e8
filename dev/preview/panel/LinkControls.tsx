import { useState, type ReactElement } from 'react';
import { useStore } from '../../../src/hooks/useStore';
import type { Phone } from '../phone/createPhone';

export function LinkControls({ phone }: { phone: Phone }): ReactElement {
  const [url, setUrl] = useState('turas://join/');
  const sharedText = useStore(phone.links.sharedText);

  return (
    <>
      <h2>Links</h2>
      <label>
        Link
        <input
          type="text"
          value={url}
          onChange={event => setUrl(event.target.value)}
        />
      </label>
      <div className="buttons">
        <button onClick={() => phone.links.emitLink(url)}>Open link</button>
      </div>
      {sharedText !== null && <p>Shared: {sharedText}</p>}
    </>
  );
}
