import { createRoot } from 'react-dom/client';
import { followAccountSwitches } from './accountSwitch';
import { onServerChange } from './devServer';
import { forgetEarlierRuns } from './earlierRun';
import { Workbench } from './panel/Workbench';
import { phoneApp } from './phoneApp';

const isFramed = window !== window.top;
const isPanelPath = location.pathname === '/panel';
const hasRoomForPanel = !isFramed && innerWidth >= 760;

function reload() {
  // So that the framed app comes back on the screen that it was on.
  history.replaceState(history.state, '', frames[0]?.location.href);
  location.reload();
}

// A wide window frames this same page at phone size, with the panel beside it.
async function draw() {
  const root = createRoot(document.getElementById('root')!);
  if (!isFramed) {
    await forgetEarlierRuns();
    onServerChange('code', reload);
  }
  if (isPanelPath || hasRoomForPanel) {
    root.render(<Workbench withPhone={!isPanelPath} />);
  } else {
    followAccountSwitches();
    root.render(await phoneApp());
  }
}

void draw();
