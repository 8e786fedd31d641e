import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));
const BUNDLE_PATH = path.join(PACKAGE_DIRECTORY, 'bundle/build/ExpoWidgets.bundle');

function listNodes(node) {
  return node?.type ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

/**
 * Loads `layoutSource` into the JavaScript runtime of the widget extension, which is built with the script that Xcode runs.
 * Returns a function that renders the layout and lists its views, root first.
 */
export function loadIosLayout(layoutSource: string) {
  if (!existsSync(BUNDLE_PATH)) {
    execFileSync(process.execPath, [path.join(PACKAGE_DIRECTORY, 'scripts/build-bundle.mjs')], {
      cwd: path.dirname(require.resolve('@veduta/app/package.json')),
      env: {...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
      stdio: 'pipe',
    });
  }
  const context = vm.createContext();
  vm.runInContext(readFileSync(BUNDLE_PATH, 'utf8'), context);
  context.__expoWidgetLayout = vm.runInContext(`(${layoutSource})`, context);
  return (props: object, environment: object) => listNodes(context.__expoWidgetRender(props, environment));
}
