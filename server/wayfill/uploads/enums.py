from enum import StrEnum


class UploadKind(StrEnum):
    """Also the name of the kind's template and of the data source that it writes."""

    CLUB_SITES = "club-sites"
    CAMPSITE_RATINGS = "campsite-ratings"
    FUEL_BENEFITS = "fuel-benefits"
    MEMBERS = "members"
    TOLL_TARIFFS = "toll-tariffs"
    FUEL_PRICES = "fuel-prices"


class UploadStatus(StrEnum):
    QUEUED = "QUEUED"
    RUNNING = "RUNNING"
    SUCCEEDED = "SUCCEEDED"
    FAILED = "FAILED"
