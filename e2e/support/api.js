/** Calls the real server as `credentials` (null for no token). `route` is like "POST /reviews". */
export const callApi = async (credentials, route, body) => {
  const [method, path] = route.split(" ");
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(process.env.API_URL + path, {
    method,
    headers: {
      ...(credentials && { Authorization: `Bearer ${credentials.access}` }),
      ...(isJson && { "Content-Type": "application/json" }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok)
    throw new Error(
      `${route} returned ${response.status}: ${await response.text()}`,
    );
  return response.status === 204 ? null : response.json();
};
