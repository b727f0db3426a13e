/** Calls a route of `controlRoutes`: a POST when there is a body. */
export const controlClient =
  (origin: string) =>
  async <Reply = null>(path: string, body?: object) => {
    const response = await fetch(
      `${origin}/control/${path}`,
      body && {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) {
      throw new Error(`The dev server answered ${response.status} to ${path}`);
    }
    return (await response.json()) as Reply;
  };
