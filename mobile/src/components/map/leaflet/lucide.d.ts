// Metro keeps all of a barrel, so icons are imported by file. The package types only the barrel.
declare module 'lucide/dist/esm/icons/*.mjs' {
  const icon: import('lucide').IconNode;
  export default icon;
}

declare module 'lucide/dist/esm/createElement.mjs' {
  export { createElement as default } from 'lucide';
}
