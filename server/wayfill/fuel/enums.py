from enum import StrEnum


class FuelType(StrEnum):
    E10 = "E10"
    E5 = "E5"
    DIESEL = "DIESEL"
    CNG = "CNG"
    LPG = "LPG"


class PriceLevel(StrEnum):
    LOW = "LOW"
    MID = "MID"
    HIGH = "HIGH"
