export default { getChart: { expected: [200, 200, 200, 200] } };
