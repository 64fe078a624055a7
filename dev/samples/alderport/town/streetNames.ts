import { itemAt } from '../../../../src/transit/collections';

const words = (text: string): string[] => text.trim().split(/\s+/);

const GRAND_NAMES = words(`
  King Queen Regent Victoria Albert Union Commerce Liberty Admiral Bishop Duke Earl Princes Crown
  Charter Exchange Garrison Minster Priory Abbots Warden Provost Mercers Drapers Vintners Lisbon
  Oporto Madeira Azores Biscay Atlantic Meridian Compass Mariners Pilgrim Jubilee Coronation
  Trinity Concord Sovereign Chancery Herald Embassy Granary
`);

const HOMELY_NAMES = words(`
  Acorn Anchor Apple Ash Aspen Badger Barley Beech Bell Birch Bramble Briar Brook Candle Cedar
  Chapel Chestnut Clover Cobble Coral Cork Cowslip Curlew Cypress Daisy Damson Dove Drover Elder
  Falcon Fennel Fig Finch Flax Forge Fountain Garnet Ginger Gorse Gull Harvest Heather Holly Honey
  Iris Ivy Jasmine Juniper Laurel Lavender Lemon Lilac Lime Magpie Mallow Maple Marigold Mason
  Medlar Mint Mulberry Myrtle Nettle Nutmeg Oak Olive Oyster Pear Pebble Pepper Pewter Plum Poppy
  Potter Primrose Quince Raven Reed Robin Rose Rosemary Rowan Saddler Saffron Sage Shell Shepherd
  Silver Sorrel Sparrow Spindle Spring Starling Swallow Swan Sycamore Tansy Teal Thistle Thrush
  Thyme Tide Tulip Vine Violet Walnut Well Wheat Wren Yarrow Yew
`);

export function mainRoadName(index: number): string {
  return nameAt(index, GRAND_NAMES, words('Avenue Road Street Way Parade Drive'));
}

export function sideStreetName(index: number): string {
  const kinds = words('Street Lane Road Row Terrace Place Walk Grove Close Mews Rise Court Yard');
  return nameAt(index, HOMELY_NAMES, kinds);
}

/** Strides through the list, so that neighbours are not in the order of the alphabet. */
function nameAt(index: number, names: string[], kinds: string[]): string {
  const name = itemAt(names, (index * 31) % names.length);
  const round = Math.floor(index / names.length);
  return `${name} ${itemAt(kinds, (round + (index % names.length)) % kinds.length)}`;
}
