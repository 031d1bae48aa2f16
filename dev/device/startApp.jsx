import { App } from '../../App';
import { createBrowserPlatform } from '../platform/createBrowserPlatform';
import { deleteUrlParameter, getUrlParameter } from '../urlParameters';
import { getFirstVisitDataSet, resetData } from './dataSets';
import { DeviceScreen } from './DeviceScreen';
import { installAppearanceOverride } from './installAppearanceOverride';
import { installDialogAccessibility } from './installDialogAccessibility';
import { PreviewNotice } from './PreviewNotice';
import './device.css';

/**
 * Each tab holds the database in memory and would overwrite the other's
 * commits, so only the newest tab runs the app.
 */
function claimStorage(onOwnershipLost) {
  const channel = new BroadcastChannel('oriai-preview');
  channel.onmessage = onOwnershipLost;
  channel.postMessage('claim');
}

export async function startApp(root) {
  installAppearanceOverride();
  installDialogAccessibility();
  const platform = createBrowserPlatform();
  let isStorageOwner = true;
  claimStorage(() => {
    isStorageOwner = false;
    root.render(
      <PreviewNotice
        title="Oriai is open in another tab"
        message="Reload this page to continue here."
      />,
    );
  });

  try {
    const dataSet =
      getUrlParameter('data') ?? (await getFirstVisitDataSet(platform));
    if (dataSet) {
      root.render(<PreviewNotice title="Preparing data…" isBusy />);
      await resetData(platform, dataSet);
      deleteUrlParameter('data');
    }
  } catch (error) {
    root.render(
      <PreviewNotice title="The data didn’t load" message={error.message} />,
    );
    throw error;
  }

  if (isStorageOwner) {
    // Assigned after the reset, so that a function replaced by a test affects
    // only the app.
    window.oriaiPlatform = platform;
    root.render(
      <DeviceScreen hasSystemBars={getUrlParameter('insets') === 'phone'}>
        <App platform={platform} />
      </DeviceScreen>,
    );
  }
}
