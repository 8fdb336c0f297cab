from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from quitus.database import SyncedRecord

PropertyType = Literal["flat", "house", "room", "parking", "other"]
EnergyClass = Literal["A", "B", "C", "D", "E", "F", "G"]


class Property(SyncedRecord):
    __tablename__ = "properties"

    label: Mapped[str]
    address: Mapped[str]
    type: Mapped[PropertyType]
    furnished: Mapped[bool] = mapped_column(default=False)
    surface_m2: Mapped[float | None]
    archived: Mapped[bool] = mapped_column(default=False)
    energy_class: Mapped[EnergyClass | None]
    owner_name: Mapped[str | None]
    owner_address: Mapped[str | None]
