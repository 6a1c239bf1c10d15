import { callServer } from './server';

export const fetchCategories = async () => (await callServer('listCategories')).categories;
export const saveCategory = (input) => callServer('saveCategory', input);
export const moveCategoryUp = (input) => callServer('moveCategoryUp', input);
export const deleteCategory = (input) => callServer('deleteCategory', input);
