// The browser preview's entry. The page is a phone frame, whose iframe loads `?app`.
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { enableMouseSwipes } from './enableMouseSwipes';
import { loadFonts } from './loadFonts';
import { openPreviewFiles } from './openPreviewFiles';
import { PreviewFrame } from './PreviewFrame';
import { simulateFontScale } from './simulateFontScale';
import { createPreviewPlatform } from './standIns/createPreviewPlatform';
import { SystemBars } from './SystemBars';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const isAppPage = parameters.has('app');
  // A reload keeps the records, so it must not repeat `sample`, `reset` or `snapshot`.
  history.replaceState(null, '', isAppPage ? '/?app' : '/');
  await loadFonts();

  if (!isAppPage) {
    registerRootComponent(() => <PreviewFrame startsWithSample={parameters.has('sample')} />);
    return;
  }
  enableMouseSwipes();
  const fontScale = Number(parameters.get('fontScale') ?? 1);
  if (fontScale !== 1) simulateFontScale(fontScale);
  const platform = createPreviewPlatform(await openPreviewFiles(parameters));
  registerRootComponent(() => (
    <>
      <App platform={platform} />
      <SystemBars />
    </>
  ));
}

void startPreview();
