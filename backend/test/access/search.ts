export default {
  search: { expected: [200, 200, 200, 200], request: () => ['/search?q=lancha'] },
};
