DROP TABLE call_commands, call_screenings, calls CASCADE;
