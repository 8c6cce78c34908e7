MEGABYTE = 1_000_000

MAX_FILE_BYTES = 30 * MEGABYTE
MAX_ROW_COUNT = 250_000
MAX_CELL_COUNT = 5_000_000
MAX_CHARACTER_COUNT = 50_000_000
# Applies to a file's products and to its machines.
MAX_RECORD_COUNT = 10_000
# Columns beyond this are not read.
MAX_COLUMN_COUNT = 100

# An XLSX file is a ZIP archive. Worksheets are streamed, but its other parts are loaded whole.
MAX_WORKSHEET_BYTES = 200 * MEGABYTE
MAX_SHARED_PART_BYTES = 8 * MEGABYTE
MAX_COMPRESSION_RATIO = 100

# The preview counts every row, and lists this many of each outcome.
MAX_LISTED_ROW_COUNT = 500
