export function describeMissingPhotos(photoCount: number): string {
  return photoCount === 1 ? '1 photo is missing' : `${photoCount} photos are missing`;
}
