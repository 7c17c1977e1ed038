import { type ComponentType, createElement, type ReactElement, type ReactNode, Suspense, use } from "react";

export interface LoadedLater<Module> {
  load(): Promise<Module>;
  /** A component of the module. `waiting` stands in until that has arrived. */
  part<Props extends object>(
    pick: (module: Module) => ComponentType<Props>,
    waiting?: ReactNode,
  ): (props: Props) => ReactElement;
}

/** Unlike `lazy`, a part of a module that has arrived renders at once, and a load that failed can be tried again. */
export function loadedLater<Module>(fetchModule: () => Promise<Module>): LoadedLater<Module> {
  let loaded: Module | undefined;
  let loading: Promise<Module> | undefined;
  const load = (): Promise<Module> => {
    if (loading) return loading;
    loading = fetchModule().then((module) => (loaded = module));
    // React must first see the failure, in the render that follows it.
    loading.catch(() => setTimeout(() => (loading = undefined), 1000));
    return loading;
  };
  return {
    load,
    part<Props extends object>(pick: (module: Module) => ComponentType<Props>, waiting?: ReactNode) {
      const Arrived = (props: Props): ReactElement => createElement(pick(loaded ?? use(load())), props);
      return (props: Props) => (
        <Suspense fallback={waiting}>
          <Arrived {...props} />
        </Suspense>
      );
    },
  };
}
