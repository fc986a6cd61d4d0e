// Stands in for the native half of react-native-background-actions. Its JavaScript is the real one.
import { AppRegistry } from 'react-native';

export const androidService = {
  /** The options of each start. */
  starts: [] as object[],
  isRunning: false,
};

const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

export const nativeEventEmitter = { addListener() {} };

export const RNBackgroundActions = {
  async start(options: { taskName: string }) {
    androidService.starts.push(options);
    const [, provideTask] = tasks.mock.calls.find(([name]) => name === options.taskName)!;
    setTimeout(() => {
      androidService.isRunning = true;
      void provideTask()({});
    }, 10);
  },
  async stop() {
    if (!androidService.isRunning) throw new Error('Stopped before it showed its notification');
    androidService.isRunning = false;
  },
};
