"""The values to which every feed's plug types, payment methods and statuses are normalised."""

from enum import StrEnum


class PlugType(StrEnum):
    CCS = "CCS"
    TYPE_2 = "TYPE_2"
    CHADEMO = "CHADEMO"
    TESLA = "TESLA"
    TYPE_1 = "TYPE_1"
    TYPE_3 = "TYPE_3"
    CEE = "CEE"
    DOMESTIC = "DOMESTIC"
    OTHER = "OTHER"


class PaymentMethod(StrEnum):
    CREDIT_CARD = "CREDIT_CARD"
    DEBIT_CARD = "DEBIT_CARD"
    RFID_CARD = "RFID_CARD"
    APP = "APP"
    PLUG_AND_CHARGE = "PLUG_AND_CHARGE"
    CASH = "CASH"
    FREE = "FREE"


class ConnectorStatus(StrEnum):
    AVAILABLE = "AVAILABLE"
    OCCUPIED = "OCCUPIED"
    OUT_OF_ORDER = "OUT_OF_ORDER"
    UNKNOWN = "UNKNOWN"
