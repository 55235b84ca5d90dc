"""Reads the generator's inputs, components.csv and refrigerants.csv."""
import csv
from decimal import Decimal
from pathlib import Path


def read_rows_by_code(file_name):
    with (Path(__file__).parent / file_name).open(newline="") as csv_file:
        return {row["code"]: row for row in csv.DictReader(csv_file)}


def parse_composition(text):
    """Parse "R-32=50;R-125=50" into {component_code: mass_percent}."""
    return {code: Decimal(mass_percent) for code, mass_percent in (part.split("=") for part in text.split(";"))}


COMPONENTS = read_rows_by_code("components.csv")
REFRIGERANTS = read_rows_by_code("refrigerants.csv")
COOLPROP_NAMES = {code: row["coolprop_name"] for code, row in COMPONENTS.items()}
COMPOSITIONS = {code: parse_composition(row["composition_mass_percent"]) for code, row in REFRIGERANTS.items()}
