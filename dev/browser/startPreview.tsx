import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { App } from '../../App';
import { createHttpWardrobeApi } from '../../src/api/wardrobeApi';
import { createPhoneConnectivityService } from '../../src/services/connectivityService';
import { createDevEnvironment, getDevServerUrl } from '../devEnvironment';
import { createFakeServices } from '../fakes/fakeServices';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { DeveloperMenu } from '../menu/DeveloperMenu';
import { createBrowserArchiveFileService } from './browserArchiveFileService';
import { createBrowserFilePart } from './browserFilePart';
import { createBrowserImageStore } from './browserImageStore';
import { createBrowserPhotoService } from './browserPhotoService';
import { browserSharingService } from './browserSharingService';
import { applyPreviewOptions } from './previewOptions';

export async function startPreview(): Promise<void> {
  const fakes = createFakeServices(new Date());
  const environment = createDevEnvironment(
    {
      ...fakes,
      archiveFiles: createBrowserArchiveFileService(),
      connectivity: createPhoneConnectivityService(),
      images: await createBrowserImageStore(),
      photos: createBrowserPhotoService(),
      sharing: browserSharingService,
      storage: AsyncStorage,
      TimePicker: FakeTimePicker,
      createId: randomUUID,
      getNow: () => new Date(),
    },
    createHttpWardrobeApi(getDevServerUrl(location.hostname), createBrowserFilePart),
  );
  const { previewOptions } = window;
  window.togs = { ...environment, fakes };
  if (previewOptions) await applyPreviewOptions(window.togs, previewOptions);

  const showsDeveloperMenu = !previewOptions || previewOptions.showsDeveloperMenu;
  registerRootComponent(() => (
    <App app={environment.app}>{showsDeveloperMenu && <DeveloperMenu environment={environment} />}</App>
  ));
}
