import { createRoot } from 'react-dom/client';
import { onServerChange } from './devServer';
import { Workbench } from './panel/Workbench';
import { phoneApp } from './phoneApp';

const isPanelPath = location.pathname === '/panel';
const hasRoomForPanel = window === window.top && innerWidth >= 760;

onServerChange('code', () => location.reload());

// A wide window frames this same page at phone size, with the panel beside it.
async function draw() {
  const root = createRoot(document.getElementById('root')!);
  root.render(
    isPanelPath || hasRoomForPanel ? (
      <Workbench withPhone={!isPanelPath} />
    ) : (
      await phoneApp()
    ),
  );
}

void draw();
