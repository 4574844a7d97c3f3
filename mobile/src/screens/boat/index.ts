import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type BoatParams = {
  MyBoat: undefined;
  BoatEditor: { id?: string } | undefined;
  Document: { id: string };
  DocumentEditor: { boatId: string; id?: string };
};

export const boatScreens: ScreenTable<BoatParams> = {
  MyBoat: { path: 'my-boat', access: 'user', component: lazyScreen(() => import('./MyBoatScreen')) },
  BoatEditor: { path: 'my-boat/edit/:id?', access: 'user', component: lazyScreen(() => import('./BoatEditorScreen')) },
  Document: { path: 'documents/:id', access: 'user', component: lazyScreen(() => import('./DocumentScreen')) },
  DocumentEditor: {
    path: 'boats/:boatId/document/:id?',
    access: 'user',
    component: lazyScreen(() => import('./DocumentEditorScreen')),
  },
};
