DROP TABLE number_inventory;
