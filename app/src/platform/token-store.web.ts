const TOKEN_KEY = 'session-token';

// Another tab signed in or out. Reloading stops this one from showing or storing the old user's data.
window.addEventListener('storage', ({ key }) => {
  if (key === TOKEN_KEY) window.location.replace('/');
});

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(TOKEN_KEY);
}

export async function writeToken(token: string): Promise<void> {
  localStorage.setItem(TOKEN_KEY, token);
}

export async function deleteToken(): Promise<void> {
  localStorage.removeItem(TOKEN_KEY);
}
