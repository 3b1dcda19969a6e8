import { createRoot } from 'react-dom/client';

const MIN_FRAMED_WIDTH_PX = 760;

const root = createRoot(document.getElementById('root')!);

// A wide window shows this page again in a phone-sized iframe, so that the
// app's window dimensions and modals are those of a phone.
if (window.innerWidth >= MIN_FRAMED_WIDTH_PX) {
  root.render(
    <main className="desktop">
      <iframe className="phone-frame" title="Turas" src={location.href} />
      <div id="panel-container" />
    </main>,
  );
} else {
  void import('./main').then(({ renderPhone }) => renderPhone(root));
}
