/** Where each publisher's records are served. */
export const LIVE_SERVICES = {
  forestService: 'https://apps.fs.usda.gov/arcx/rest/services/EDW',
  forestOrders: 'https://services1.arcgis.com/gGHDlz6USftL5Pau/arcgis/rest/services',
  parkService: 'https://mapservices.nps.gov/arcgis/rest/services/NationalDatasets',
  protectedAreas: 'https://services.arcgis.com/v01gqwM5QqNysAAi/arcgis/rest/services',
  census: 'https://tigerweb.geo.census.gov/arcgis/rest/services',
  placeNames: 'https://carto.nationalmap.gov/arcgis/rest/services',
  elevation: 'https://elevation.nationalmap.gov/arcgis/rest/services',
  snotel: 'https://wcc.sc.egov.usda.gov/awdbRestApi/services/v1',
  avalanche: 'https://api.avalanche.org/v2/public',
};

export type Services = typeof LIVE_SERVICES;
