// The browser preview's entry point. It hands stand-ins to the same App that index.js runs.
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createPreviewRepository, createPreviewServices } from './previewServices';
import { writeSampleData } from './sampleData';

const parameters = new URLSearchParams(location.search);
if (parameters.has('sample')) await writeSampleData(createPreviewRepository());

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createPreviewServices(parameters)} />,
);
