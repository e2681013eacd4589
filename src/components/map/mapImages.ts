import incidentAccident from '../../../assets/map/incident-accident.png';
import incidentClosure from '../../../assets/map/incident-closure.png';
import incidentJam from '../../../assets/map/incident-jam.png';
import incidentOther from '../../../assets/map/incident-other.png';
import incidentRoadworks from '../../../assets/map/incident-roadworks.png';
import markerCampsite from '../../../assets/map/marker-campsite.png';
import markerCharger from '../../../assets/map/marker-charger.png';
import markerClub from '../../../assets/map/marker-club.png';
import markerDestination from '../../../assets/map/marker-destination.png';
import markerFuel from '../../../assets/map/marker-fuel.png';
import markerMobilityPartner from '../../../assets/map/marker-mobility-partner.png';
import markerPitch from '../../../assets/map/marker-pitch.png';
import markerSafetyCentre from '../../../assets/map/marker-safety-centre.png';
import markerTravelAgency from '../../../assets/map/marker-travel-agency.png';
import pillChargerMuted from '../../../assets/map/pill-charger-muted.png';
import pillCharger from '../../../assets/map/pill-charger.png';
import pillHigh from '../../../assets/map/pill-high.png';
import pillLow from '../../../assets/map/pill-low.png';
import pillMid from '../../../assets/map/pill-mid.png';
import pillMuted from '../../../assets/map/pill-muted.png';
import pillTint from '../../../assets/map/pill-tint.png';
import vehicle from '../../../assets/map/vehicle.png';

/** The `icon-size` that draws a map image at its design size; the files have 3 pixels per point. */
export const MAP_ICON_SIZE = 1 / 3;

/** The images that `npm run generate:images` draws, by their name in `icon-image`. */
export const mapImages = {
  'incident-accident': incidentAccident,
  'incident-closure': incidentClosure,
  'incident-jam': incidentJam,
  'incident-other': incidentOther,
  'incident-roadworks': incidentRoadworks,
  'marker-campsite': markerCampsite,
  'marker-charger': markerCharger,
  'marker-club': markerClub,
  'marker-destination': markerDestination,
  'marker-fuel': markerFuel,
  'marker-mobility-partner': markerMobilityPartner,
  'marker-pitch': markerPitch,
  'marker-safety-centre': markerSafetyCentre,
  'marker-travel-agency': markerTravelAgency,
  'pill-charger': pillCharger,
  'pill-charger-muted': pillChargerMuted,
  'pill-high': pillHigh,
  'pill-low': pillLow,
  'pill-mid': pillMid,
  'pill-muted': pillMuted,
  'pill-tint': pillTint,
  vehicle: vehicle,
};
