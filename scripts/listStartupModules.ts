import { setImmediate } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import { name as appName } from '../app.json';
import { createNativeGlobals } from './nativeStubs';

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...metadata: unknown[]) => void;

const HOME_TEXTS = ['Recent', 'Tools'];
const EVENT_LOOP_TURN_COUNT = 100;

/**
 * Runs a release `bundle` until Home has rendered and run its effects, and returns the paths of the
 * modules that it evaluated. `sources` comes from the bundle's source map.
 */
export async function listStartupModules(bundle: string, sources: string[]): Promise<string[]> {
  const renderedTexts = new Set<string>();
  const context = createContext(createNativeGlobals(text => renderedTexts.add(text)));

  // Metro's runtime assigns the global `__d`, and the bundle calls it once for each module.
  const isEvaluated: boolean[] = [];
  let defineModule: DefineModule;
  const defineTracedModule: DefineModule = (factory, ...metadata) => {
    const index = isEvaluated.push(false) - 1;
    const tracedFactory: ModuleFactory = (...parameters) => {
      isEvaluated[index] = true;
      factory(...parameters);
    };
    defineModule(tracedFactory, ...metadata);
  };
  Object.defineProperty(context, '__d', {
    get: () => defineTracedModule,
    set: (define: DefineModule) => (defineModule = define),
  });

  runInContext(bundle, context);
  context.RN$AppRegistry.runApplication(appName, { rootTag: 1, initialProps: {}, fabric: true });
  for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn++) await setImmediate();
  if (!HOME_TEXTS.every(text => renderedTexts.has(text))) {
    throw new Error(
      `The bundle did not render Home; rendered texts: ${[...renderedTexts].join(', ')}`,
    );
  }
  // The prelude and the polyfills precede the modules in `sources`.
  return sources.slice(-isEvaluated.length).filter((_, index) => isEvaluated[index]);
}
