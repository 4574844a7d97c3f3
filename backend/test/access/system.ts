export default {
  health: { expected: [200, 200, 200, 200] },
  config: { expected: [200, 200, 200, 200] },
  openApi: { expected: [200, 200, 200, 200] },
};
