export { PhotoGallery } from './components/PhotoGallery';
export { PhotosField } from './components/PhotosField';
export { StoredImage } from './components/StoredImage';
export { usePhotoPicking, type PhotoPicking } from './hooks/usePhotoPicking';
