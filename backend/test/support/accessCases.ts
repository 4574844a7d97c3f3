/**
 * Each file in `access/` maps route names to `{ expected, request }`. `expected` lists the status for a guest,
 * the owner, another user and a moderator. `request` sets up what the owner has and returns `[path, body]`.
 */
export const accessCases = Object.assign(
  {},
  ...Object.values(import.meta.glob('../access/*.ts', { eager: true, import: 'default' })),
);

export const CALLERS = ['guest', 'owner', 'other', 'moderator'];

export async function castOf(server) {
  return {
    server,
    guest: server.guest,
    owner: await server.newUser(),
    other: await server.newUser(),
    moderator: await server.newModerator(),
  };
}
