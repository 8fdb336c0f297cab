"""The text of an archive, by the landlord's app language."""

from dataclasses import dataclass

from quitus.api.fields import Language


@dataclass(frozen=True, kw_only=True)
class ArchiveLabels:
    # A French spreadsheet splits columns on semicolons.
    delimiter: str
    columns: tuple[str, ...]
    records_directory: str
    property: str
    photo: str
    draft: str
    not_uploaded: str
    meters: dict[str, str]


LABELS: dict[Language, ArchiveLabels] = {
    "en": ArchiveLabels(
        delimiter=",",
        columns=("Property", "Date", "Type", "Number", "Details", "Status", "File"),
        records_directory="data",
        property="Property",
        photo="Photo",
        draft="Draft",
        not_uploaded="Not uploaded from the phone",
        meters={
            "electricity": "Electricity meter",
            "electricityOffPeak": "Off-peak electricity meter",
            "water": "Water meter",
            "hotWater": "Hot water meter",
            "gas": "Gas meter",
        },
    ),
    "fr": ArchiveLabels(
        delimiter=";",
        columns=("Bien", "Date", "Type", "Numéro", "Détails", "Statut", "Fichier"),
        records_directory="donnees",
        property="Bien",
        photo="Photo",
        draft="Brouillon",
        not_uploaded="Non transférée depuis le téléphone",
        meters={
            "electricity": "Compteur d’électricité",
            "electricityOffPeak": "Compteur heures creuses",
            "water": "Compteur d’eau",
            "hotWater": "Compteur d’eau chaude",
            "gas": "Compteur de gaz",
        },
    ),
}
