export default { configure: jest.fn(), refresh: jest.fn(async () => ({ isConnected: true })) };
