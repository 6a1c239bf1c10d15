// A browser downloads shared files and manages its own image cache.
export async function deleteCachedFiles() {}
