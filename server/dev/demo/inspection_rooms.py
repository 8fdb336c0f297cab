"""The rooms of the demo's inspection reports. Each text is in English, then in French."""

from uuid import uuid4

from quitus.api.fields import Language
from quitus.inspections.draft import InspectionItem, InspectionRoom, RoomType

LocalizedText = tuple[str, str]

SURFACES = [("Walls", "Murs"), ("Floor", "Sol"), ("Ceiling", "Plafond")]
WINDOWS = ("Windows and shutters", "Fenêtres et volets")
SOCKETS = ("Sockets and switches", "Prises et interrupteurs")
HEATING = ("Heating", "Chauffage")
DOOR = ("Door", "Porte")

ROOMS: dict[RoomType, tuple[LocalizedText, list[LocalizedText]]] = {
    "entrance": (("Entrance", "Entrée"), [DOOR, SOCKETS, ("Smoke alarm", "Détecteur de fumée")]),
    "livingRoom": (("Living room", "Séjour"), [WINDOWS, DOOR, SOCKETS, HEATING]),
    "kitchen": (
        ("Kitchen", "Cuisine"),
        [WINDOWS, ("Sink and taps", "Évier et robinetterie"), ("Cupboards", "Placards"), SOCKETS],
    ),
    "bedroom": (("Bedroom", "Chambre"), [WINDOWS, DOOR, SOCKETS, HEATING]),
    "bathroom": (
        ("Bathroom", "Salle de bains"),
        [("Basin", "Lavabo"), ("Shower", "Douche"), ("Toilet", "WC"), SOCKETS],
    ),
}

VARNISH_COMMENT = ("Varnished oak parquet.", "Parquet en chêne vitrifié.")
SCRATCH_COMMENT = (
    "Deep scratch in the parquet by the window, about 40 cm.",
    "Rayure profonde du parquet près de la fenêtre, environ 40 cm.",
)
HANDLE_COMMENT = ("Loose handle.", "Poignée desserrée.")


def translate_text(text: LocalizedText, language: Language) -> str:
    english, french = text
    return french if language == "fr" else english


def build_good_rooms(language: Language) -> list[InspectionRoom]:
    return [
        InspectionRoom(
            id=uuid4(),
            name=translate_text(room_name, language),
            type=room_type,
            items=[
                InspectionItem(
                    id=uuid4(), name=translate_text(name, language), condition="good", checked=True
                )
                for name in (*SURFACES, *equipment_names)
            ],
        )
        for room_type, (room_name, equipment_names) in ROOMS.items()
    ]


def get_floor_and_windows(rooms: list[InspectionRoom]) -> tuple[InspectionItem, InspectionItem]:
    """Return the two items of the living room that the tenant damages."""
    living_room = next(room for room in rooms if room.type == "livingRoom")
    _, floor, _, windows, *_ = living_room.items
    return floor, windows
