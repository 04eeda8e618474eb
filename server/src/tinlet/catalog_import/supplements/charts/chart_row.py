"""What every chart reader returns, and the product lines that charts refer to."""

from dataclasses import dataclass, field
from typing import NamedTuple


class ProductLine(NamedTuple):
    type_pattern: str
    """Matches the whole id of each type in the line."""
    code_prefixes: tuple[str, ...] = ()
    """Completes a label that is only a number."""
    is_listed_by_name: bool = False


class ChartEntry(NamedTuple):
    line: ProductLine
    label: str
    """A code or a name, or several that are separated by slashes."""


@dataclass(frozen=True)
class ChartRow:
    subject: ChartEntry
    """The paint of the maker that publishes the chart."""
    equivalents: list[ChartEntry]
    standards: list[str] = field(default_factory=list)


AK = ProductLine(r"ak-interactive-.+")
AK_REAL_COLORS = ProductLine(r"ak-real-color-.+", ("RC",))
AMMO_ACRYLICS = ProductLine(r"ammo-mig-acrylics", ("A.MIG",))
AMMO_ATOM = ProductLine(r"ammo-mig-atom", ("ATOM",))
HATAKA = ProductLine(r"hataka-(red|blue|orange)-line", ("HTKA", "HTKB", "HTKC"))
HUMBROL = ProductLine(r"humbrol-(enamels|acrylics)")
LIFECOLOR = ProductLine(r"lifecolor-.+")
MODEL_MASTER = ProductLine(r"testors-model-master-.+")
MR_HOBBY = ProductLine(r"mr-hobby-(mr-color|aqueous-hobby-color)")
MR_HOBBY_AQUEOUS = MR_HOBBY._replace(code_prefixes=("H",))
MR_HOBBY_COLOR = MR_HOBBY._replace(code_prefixes=("C",))
TAMIYA_FLAT = ProductLine(r"tamiya-(acrylics|enamels)", ("XF",))
TAMIYA_GLOSS = TAMIYA_FLAT._replace(code_prefixes=("X",))
VALLEJO = ProductLine(r"vallejo-(model-color|model-air|game-color|panzer-aces)")
VALLEJO_MODEL_AIR = VALLEJO._replace(code_prefixes=("71.",))
VALLEJO_MODEL_COLOR = VALLEJO._replace(code_prefixes=("70.",))

CITADEL = ProductLine(r"citadel-colour-(base|layer|shade|dry|technical)", is_listed_by_name=True)
CITADEL_CLASSIC = ProductLine(r"citadel-colour-classic-foundation", is_listed_by_name=True)
VALLEJO_GAME_COLOR = ProductLine(r"vallejo-game-color", is_listed_by_name=True)
WARPAINTS = ProductLine(r"army-painter-warpaints", is_listed_by_name=True)
WARPAINTS_AIR = ProductLine(r"army-painter-warpaints-air", is_listed_by_name=True)
WARPAINTS_FANATIC = ProductLine(r"army-painter-warpaints-fanatic", is_listed_by_name=True)
