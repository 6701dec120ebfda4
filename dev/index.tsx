import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { DevPanel } from './DevPanel';
import { createMemoryScheduler } from './notifications/createMemoryScheduler';
import { SchedulerContents } from './notifications/SchedulerContents';
import { createSampleSource } from './samples/createSampleSource';
import { SampleList } from './samples/SampleList';

const realServices = createServices();
const notificationScheduler = createMemoryScheduler();
const services = {
  ...realServices,
  productSource: createSampleSource(realServices.productSource),
  notificationScheduler,
};

registerRootComponent(() => (
  <App services={services}>
    <DevPanel>
      {(closePanel) => (
        <>
          <SchedulerContents scheduler={notificationScheduler} onClose={closePanel} />
          <SampleList onClose={closePanel} />
        </>
      )}
    </DevPanel>
  </App>
));
